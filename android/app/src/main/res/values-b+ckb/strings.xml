<resources>
    <string name="app_name">عەیار</string>
</resources>
