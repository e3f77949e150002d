<resources>
    <string name="app_name">WordFinder</string>
</resources>
