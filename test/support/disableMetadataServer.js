// Without this, firebase-admin probes for Google Cloud's metadata server.
process.env.METADATA_SERVER_DETECTION = "none";
