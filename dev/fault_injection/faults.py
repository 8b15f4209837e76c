"""Context managers that apply a fault to services and remove it on exit."""

from collections.abc import Iterator
from contextlib import contextmanager

from fault_injection.processes import Service


@contextmanager
def stop_temporarily(*services: Service) -> Iterator[None]:
    for service in services:
        service.stop()
    try:
        yield
    finally:
        for service in services:
            service.start()
        for service in services:
            service.wait_until_listening()


@contextmanager
def kill_temporarily(service: Service) -> Iterator[None]:
    service.kill()
    with stop_temporarily(service):
        yield


@contextmanager
def suspend_temporarily(service: Service) -> Iterator[None]:
    """The service accepts connections but answers nothing."""
    service.process.suspend()
    try:
        yield
    finally:
        service.process.resume()
