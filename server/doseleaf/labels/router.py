from typing import Annotated

from fastapi import APIRouter, Path

from doseleaf.labels.schemas import LabelRecord, LabelReference, LabelSource
from doseleaf.services import ServicesDependency

router = APIRouter()


@router.get("/v1/labels/{source}/{id}")
async def get_label(
    source: LabelSource, id: Annotated[str, Path(max_length=64)], services: ServicesDependency
) -> LabelRecord:
    return await services.labels.get_label(LabelReference(source=source, id=id))
