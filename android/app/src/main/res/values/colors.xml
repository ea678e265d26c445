<resources>
    <color name="background">#F4F6F7</color>
    <color name="accent">#08756A</color>
    <color name="icon_background">#0B2F35</color>
</resources>
