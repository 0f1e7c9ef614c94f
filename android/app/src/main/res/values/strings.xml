<resources>
    <string name="app_name">Arithmonauts</string>
</resources>
