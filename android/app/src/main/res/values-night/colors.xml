<resources>
    <color name="background">#0C1217</color>
    <color name="accent">#5FE3CF</color>
</resources>
