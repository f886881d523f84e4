<resources>
    <string name="app_name">Waxfolio</string>
</resources>
