<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and higher. An include rule excludes every other file. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="backup/install-id" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="backup/install-id" />
    </device-transfer>
</data-extraction-rules>
