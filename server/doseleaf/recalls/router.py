"""HTTP route of the recall check."""

from fastapi import APIRouter

from doseleaf.recalls.schemas import RecallCheckRequest, RecallCheckResponse
from doseleaf.services import ServicesDependency

router = APIRouter()


@router.post("/v1/recall-checks")
async def check_recalls(
    body: RecallCheckRequest, services: ServicesDependency
) -> RecallCheckResponse:
    """Reports, in request order, the recalls that name each label's product."""
    return RecallCheckResponse(results=await services.recalls.check_labels(body.labels))
