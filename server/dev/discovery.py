from importlib import import_module
from pkgutil import iter_modules
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    """Import the modules of a package, in alphabetical order."""
    package = import_module(package_name)
    return [import_module(f"{package_name}.{item.name}") for item in iter_modules(package.__path__)]
