<!-- LIGHT in core/src/palette.ts -->
<resources>
    <color name="ayar_primary">#8A5F0B</color>
    <color name="ayar_velvet">#0F2921</color>
</resources>
