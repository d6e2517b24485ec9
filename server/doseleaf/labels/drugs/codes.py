"""Reads the product codes of a drug label."""

import re

from doseleaf.labels.drugs.fields import get_openfda_values, get_texts
from doseleaf.product_codes import is_placeholder_gtin, list_ndc_readings
from doseleaf.providers.json_client import JsonObject

_PRINTED_NDC = re.compile(r"\bNDC[ :#]{0,3}([0-9]{4,5}-[0-9]{3,4}-[0-9]{1,2})\b")


def list_drug_codes(record: JsonObject) -> list[str]:
    """Returns product NDCs, package NDCs and 13-digit UPCs."""
    upcs = [upc.zfill(13) for upc in get_openfda_values(record, "upc")]
    ndcs = get_openfda_values(record, "product_ndc", "package_ndc") or list_printed_ndcs(record)
    return ndcs + [upc for upc in upcs if not is_placeholder_gtin(upc)]


def list_printed_ndcs(record: JsonObject) -> list[str]:
    """Returns the NDCs in the package text, the only codes of a discontinued product."""
    text = " ".join(get_texts(record, "package_label_principal_display_panel"))
    return list(
        dict.fromkeys(ndc for code in _PRINTED_NDC.findall(text) for ndc in list_ndc_readings(code))
    )
