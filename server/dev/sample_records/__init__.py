"""Products of invented makers, in the record formats of openFDA and DSLD."""
