"""The liveness route for load balancers."""

from typing import Literal

from fastapi import APIRouter

from doseleaf.schemas import ApiModel

HEALTH_PATH = "/health"

router = APIRouter()


class Health(ApiModel):
    status: Literal["ok"]


@router.get(HEALTH_PATH)
async def get_health() -> Health:
    return Health(status="ok")
