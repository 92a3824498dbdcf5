<resources>
    <string name="app_name">عيار</string>
</resources>
