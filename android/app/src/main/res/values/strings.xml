<resources>
    <string name="app_name">Mondev</string>
</resources>
