<resources>
    <string name="app_name">Αριθμοναύτες</string>
</resources>
