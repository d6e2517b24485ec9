"""Serves the stand-in on loopback: openFDA at /, DSLD at /dsld/v9."""

import argparse

import uvicorn

from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.settings import ProviderStubSettings

parser = argparse.ArgumentParser(prog="python -m dev.provider_stub", description=__doc__)
parser.add_argument("--port", type=int, default=8120)
uvicorn.run(
    create_provider_stub(ProviderStubSettings()),
    host="127.0.0.1",
    port=parser.parse_args().port,
    lifespan="off",
    access_log=False,
)
