<resources>
    <color name="header">#0B4357</color>
</resources>
