<resources>
    <color name="accent">#124A9C</color>
</resources>
