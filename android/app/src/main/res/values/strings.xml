<resources>
    <string name="app_name">Ayar</string>
</resources>
