<resources>
    <string name="app_name">车床计算器</string>
</resources>
