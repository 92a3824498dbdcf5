<!-- DARK in core/src/palette.ts -->
<resources>
    <color name="ayar_primary">#E8BE5A</color>
    <color name="ayar_velvet">#123128</color>
</resources>
