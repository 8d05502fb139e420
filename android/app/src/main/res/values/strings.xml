<resources>
    <string name="app_name">Doselight</string>
</resources>
