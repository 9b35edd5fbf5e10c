<resources>
    <string name="app_name">Stockslip</string>
</resources>
