<resources>
    <string name="app_name">Lathe Calc</string>
</resources>
