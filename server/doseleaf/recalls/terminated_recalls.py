"""Searches the terminated recalls, which are too many to download, for a batch of products."""

import asyncio
import re
from collections.abc import Iterator
from urllib.parse import quote_plus

from doseleaf.product_codes import convert_to_billing_ndc, get_product_ndc
from doseleaf.providers.openfda import OpenFdaClient
from doseleaf.providers.openfda_query import join_and, join_or, match_phrase, quote_phrase
from doseleaf.recalls.product_identity import ProductIdentity
from doseleaf.recalls.recall_pages import RecallSet, fetch_recall_set

# openFDA rejects a URL above 8,177 characters. The rest is for the address and other parameters.
MAX_ENCODED_SEARCH_LENGTH = 7500
_CODE_FIELDS = ("product_description", "code_info")
_FIRM_FIELDS = ("recalling_firm", "product_description")
_SPELLINGS_PER_CLAUSE = 40
_MIN_PREFIX_LENGTH = 3


async def fetch_terminated_sets(
    openfda: OpenFdaClient, products: list[ProductIdentity], *, deadline: float
) -> list[RecallSet]:
    """The result is a superset of the products' terminated recalls."""
    # FDA files a supplement under food, or under drugs if it contains a drug.
    supplements = [product for product in products if product.label.kind == "supplement"]
    return await asyncio.gather(
        *(
            fetch_recall_set(openfda, "drug/enforcement", search, deadline=deadline)
            for search in _build_searches(products)
        ),
        *(
            fetch_recall_set(openfda, "food/enforcement", search, deadline=deadline)
            for search in _build_searches(supplements)
        ),
    )


def _build_searches(products: list[ProductIdentity]) -> list[str]:
    # Sorting makes a repeated check hit the provider cache.
    clauses = sorted({*_iterate_code_clauses(products), *_iterate_name_clauses(products)})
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


def _iterate_code_clauses(products: list[ProductIdentity]) -> Iterator[str]:
    codes = {code for product in products for code in product.label.product_codes}
    spellings = sorted({spelling for code in codes for spelling in _list_spellings(code)})
    for start in range(0, len(spellings), _SPELLINGS_PER_CLAUSE):
        group = join_or(spellings[start : start + _SPELLINGS_PER_CLAUSE])
        yield from (f"{field}:{group}" for field in _CODE_FIELDS)


def _iterate_name_clauses(products: list[ProductIdentity]) -> Iterator[str]:
    for product in products:
        for firm_name in product.firm_names if product.name_words else []:
            firm_clause = join_or(f"{field}:{_choose_pattern(firm_name)}" for field in _FIRM_FIELDS)
            name_clause = f"product_description:{_choose_pattern(product.name_words)}"
            yield join_and([name_clause, firm_clause])


def _choose_pattern(words: list[str]) -> str:
    """A short prefix, such as "b*" for B. Braun, would match most recalls."""
    return next((f"{word}*" for word in words if len(word) >= _MIN_PREFIX_LENGTH), words[0])


def _list_spellings(code: str) -> list[str]:
    """Returns query syntax. A phrase matches digit groups that spaces or hyphens separate."""
    if re.fullmatch(r"[0-9]{12,14}", code):
        return _list_gtin_spellings(code.zfill(13)[-13:])
    if re.fullmatch(r"[0-9]{4,5}-[0-9]{3,4}(-[0-9]{1,2})?", code):
        return _list_ndc_spellings(code)
    return []


def _list_ndc_spellings(ndc: str) -> list[str]:
    """The prefixes cover every package size: bare, in billing form, and inside a UPC."""
    product_ndc = get_product_ndc(ndc)
    phrases = [product_ndc, convert_to_billing_ndc(product_ndc)]
    prefixes = [phrase.replace("-", "") for phrase in (*phrases, f"3{product_ndc}")]
    if ndc != product_ndc:
        digits = ndc.replace("-", "")
        phrases.append(f"{digits[:5]} {digits[5:]}")
    return [*map(quote_phrase, phrases), *(f"{prefix}*" for prefix in prefixes)]


def _list_gtin_spellings(gtin13: str) -> list[str]:
    """Includes the UPC-A without its first or last digit."""
    upc = gtin13[1:]
    phrases = [f"{upc[1:6]} {upc[6:11]}", f"{upc[:6]} {upc[6:]}"]
    return [*map(quote_phrase, phrases), f"{upc[1:11]}*", f"{upc[:11]}*", gtin13, gtin13.zfill(14)]
