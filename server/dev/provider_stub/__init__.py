"""A stand-in that speaks the HTTP protocols of openFDA and NIH DSLD."""
