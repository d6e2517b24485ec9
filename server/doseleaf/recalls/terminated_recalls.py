"""Searches the terminated recalls, which are too many to download, for a batch of products."""

import asyncio
import re
from collections.abc import Iterator
from urllib.parse import quote_plus

from doseleaf.product_codes import convert_ndc_to_upc, convert_to_billing_ndc, get_product_ndc
from doseleaf.providers.openfda import OpenFdaClient
from doseleaf.providers.openfda_query import join_and, join_or, match_any_phrase, match_phrase
from doseleaf.recalls.product_identity import ProductIdentity
from doseleaf.recalls.recall_pages import ENFORCEMENT_ENDPOINTS, RecallSet, fetch_recall_set

# openFDA rejects a URL above 8,177 characters. The rest is for the address and other parameters.
MAX_ENCODED_SEARCH_LENGTH = 7500
_CODE_FIELDS = ("product_description", "code_info")


async def fetch_terminated_sets(
    openfda: OpenFdaClient, products: list[ProductIdentity], *, deadline: float
) -> list[RecallSet]:
    """The result is a superset of the products' terminated recalls."""
    return await asyncio.gather(
        *(
            fetch_recall_set(openfda, endpoint, search, deadline=deadline)
            for search in _build_searches(products)
            for endpoint in ENFORCEMENT_ENDPOINTS
        )
    )


def _build_searches(products: list[ProductIdentity]) -> list[str]:
    # Sorting makes a repeated check hit the provider cache.
    clauses = sorted({clause for product in products for clause in _iterate_clauses(product)})
    batches: list[list[str]] = []
    batch_length = 0
    for clause in clauses:
        clause_length = len(quote_plus(f"{clause} OR "))
        if not batches or batch_length + clause_length > MAX_ENCODED_SEARCH_LENGTH:
            batches.append([])
            batch_length = 0
        batches[-1].append(clause)
        batch_length += clause_length
    return [join_and([match_phrase("status", "terminated"), join_or(batch)]) for batch in batches]


def _iterate_clauses(product: ProductIdentity) -> Iterator[str]:
    for code in product.label.product_codes:
        if spellings := _list_spellings(code):
            yield from (match_any_phrase(field, spellings) for field in _CODE_FIELDS)
    if product.name_words:
        name_clause = f"product_description:{product.name_words[0]}*"
        for firm_name in product.firm_names:
            firm_clauses = (
                f"{field}:{firm_name[0]}*" for field in ("recalling_firm", "product_description")
            )
            yield join_and([name_clause, join_or(firm_clauses)])


def _list_spellings(code: str) -> list[str]:
    """A phrase matches its digit groups whether spaces or hyphens separate them."""
    if re.fullmatch(r"[0-9]{12,14}", code):
        return _list_gtin_spellings(code.zfill(13)[-13:])
    if not re.fullmatch(r"[0-9]{4,5}-[0-9]{3,4}(-[0-9]{1,2})?", code):
        return []
    product_ndc = get_product_ndc(code)
    spellings = [product_ndc, convert_to_billing_ndc(product_ndc)]
    if code == product_ndc:
        return spellings
    upc = convert_ndc_to_upc(code)
    billing_digits = convert_to_billing_ndc(code).replace("-", "")
    return [*spellings, billing_digits, upc, upc[1:11], f"{upc[1:6]} {upc[6:11]}"]


def _list_gtin_spellings(gtin13: str) -> list[str]:
    """Includes the UPC-A without its first or last digit."""
    upc = gtin13[1:]
    grouped = [f"{upc[1:6]} {upc[6:11]}", f"{upc[:6]} {upc[6:]}"]
    return [*grouped, upc[1:11], upc[:11], upc[1:], upc, gtin13, gtin13.zfill(14)]
