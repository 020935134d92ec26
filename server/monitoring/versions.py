"""A stored version is never altered or dropped, because an inspection may have been filled on it offline."""

from typing import Any

from monitoring.models import ChecklistTemplate
from monitoring.score import Items

Version = dict[str, Any]


def list_versions(template: ChecklistTemplate) -> list[Version]:
    """Return every { version, items } of the template, the current one last."""
    return [*template.earlier_versions, {"version": template.version, "items": template.items}]


def find_version(template: ChecklistTemplate, version_number: int, items: Items) -> Version | None:
    """Return the version with these items, which may have been renumbered, or else the one with this number."""
    versions = list_versions(template)
    with_items = [version for version in versions if version["items"] == items]
    with_number = [version for version in with_items or versions if version["version"] == version_number]
    return next(iter(with_number or with_items), None)


def merge_into_winner(pushed: ChecklistTemplate, stored: ChecklistTemplate | None) -> None:
    """Give pushed the stored history plus its own, with its items as the current version."""
    *earlier_versions, current_version = list_versions(pushed)
    versions = list_versions(stored) if stored else []
    for version in earlier_versions:
        _append_if_unknown(versions, version)
    if not versions or versions[-1]["items"] != current_version["items"]:
        _append(versions, current_version)
    pushed.earlier_versions, pushed.version = versions[:-1], versions[-1]["version"]


def merge_from_loser(stored: ChecklistTemplate, pushed: ChecklistTemplate) -> None:
    """Add the versions that only pushed has to the stored history. The stored items stay current."""
    versions = list_versions(stored)
    for version in list_versions(pushed):
        _append_if_unknown(versions, version)
    stored.earlier_versions = [version for version in versions if version["version"] != stored.version]


def _append_if_unknown(versions: list[Version], new_version: Version) -> None:
    if all(version["items"] != new_version["items"] for version in versions):
        _append(versions, new_version)


def _append(versions: list[Version], new_version: Version) -> None:
    first_free_number = max((version["version"] for version in versions), default=0) + 1
    versions.append({"version": max(new_version["version"], first_free_number), "items": new_version["items"]})
