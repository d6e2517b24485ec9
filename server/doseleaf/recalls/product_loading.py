"""Loads the products of a recall check with few provider requests."""

import asyncio

from doseleaf.errors import ProviderUnavailableError
from doseleaf.labels.identity import LabelIdentity, get_label_identity
from doseleaf.labels.schemas import LabelReference, LabelSource
from doseleaf.labels.service import LabelNotFoundError, LabelService
from doseleaf.recalls.product_identity import ProductIdentity, create_product_identity
from doseleaf.recalls.schemas import NotCheckedReason

# Ten prescription labels are typically 1 to 2 MB.
DRUG_LABELS_PER_REQUEST = 10

LoadedProducts = dict[tuple[LabelSource, str], ProductIdentity | NotCheckedReason]


def start_product_loads(
    labels: LabelService, references: list[LabelReference], *, deadline: float
) -> list[asyncio.Task[LoadedProducts]]:
    """Returns one task per provider request. Together they cover every reference."""
    # Sorting makes a repeated check hit the provider cache.
    drug_ids = sorted({reference.id for reference in references if reference.source == "drugLabel"})
    supplement_ids = {
        reference.id for reference in references if reference.source == "supplementLabel"
    }
    drug_groups = (
        drug_ids[start : start + DRUG_LABELS_PER_REQUEST]
        for start in range(0, len(drug_ids), DRUG_LABELS_PER_REQUEST)
    )
    loads = [
        *(_load_products(labels, "drugLabel", group, deadline) for group in drug_groups),
        *(
            _load_products(labels, "supplementLabel", [label_id], deadline)
            for label_id in supplement_ids
        ),
    ]
    return [asyncio.create_task(load) for load in loads]


async def _load_products(
    labels: LabelService, source: LabelSource, label_ids: list[str], deadline: float
) -> LoadedProducts:
    try:
        async with asyncio.timeout_at(deadline):
            identities = await _fetch_identities(labels, source, label_ids)
    except (ProviderUnavailableError, TimeoutError):
        return {(source, label_id): "providerUnavailable" for label_id in label_ids}
    products: LoadedProducts = {(source, label_id): "labelUnavailable" for label_id in label_ids}
    for label_id, identity in identities.items():
        products[source, label_id] = create_product_identity(identity)
    return products


async def _fetch_identities(
    labels: LabelService, source: LabelSource, label_ids: list[str]
) -> dict[str, LabelIdentity]:
    if source == "drugLabel":
        return await labels.get_drug_identities(label_ids)
    # DSLD serves one label per request.
    [label_id] = label_ids
    try:
        label = await labels.get_label(LabelReference(source=source, id=label_id))
    except LabelNotFoundError:
        return {}
    return {label_id: get_label_identity(label)}
