"""The shapes of an entry's `data`. Keys that a shape does not declare are dropped."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail, ValidationError

from beneficiaries import enums
from core.fields import BooleanField, ChoiceField, ListField, NumberField, TextField

OMITTABLE: dict[str, Any] = {"required": False, "allow_null": True}

CHILD_WEIGHT_RANGE_KG = (0.5, 40)
ADULT_WEIGHT_RANGE_KG = (30, 150)


def build_field_error(field_name: str, code: str) -> ValidationError:
    return ValidationError({field_name: [ErrorDetail(code, code)]})


def require_any(attrs: dict[str, Any], field_names: list[str]) -> None:
    if all(attrs.get(field_name) is None for field_name in field_names):
        raise ValidationError(f"Expected one of {field_names}.", "required")


def build_choices_field(choices: list[str]) -> ListField:
    return ListField(child=ChoiceField(choices), allow_empty=False, max_length=len(choices))


class EntryDataSerializer(serializers.Serializer):
    note = TextField(max_length=500, allow_blank=True, **OMITTABLE)


class ZScoresSerializer(serializers.Serializer):
    weightForAge = NumberField(**OMITTABLE)
    heightForAge = NumberField(**OMITTABLE)
    weightForHeight = NumberField(**OMITTABLE)


class GrowthDataSerializer(EntryDataSerializer):
    weightKg = NumberField(min_value=CHILD_WEIGHT_RANGE_KG[0], max_value=ADULT_WEIGHT_RANGE_KG[1], **OMITTABLE)
    heightCm = NumberField(min_value=40, max_value=130, **OMITTABLE)
    muacCm = NumberField(min_value=6, max_value=30, **OMITTABLE)
    measurementPosition = ChoiceField(enums.MEASUREMENT_POSITIONS, **OMITTABLE)
    hasOedema = BooleanField(**OMITTABLE)
    zScores = ZScoresSerializer(**OMITTABLE)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_any(attrs, ["weightKg", "heightCm", "muacCm"])
        return attrs


class PregnancyCheckDataSerializer(EntryDataSerializer):
    weightKg = NumberField(min_value=ADULT_WEIGHT_RANGE_KG[0], max_value=ADULT_WEIGHT_RANGE_KG[1], **OMITTABLE)
    haemoglobin = NumberField(min_value=4, max_value=18, **OMITTABLE)
    systolic = NumberField(min_value=60, max_value=260, **OMITTABLE)
    diastolic = NumberField(min_value=30, max_value=160, **OMITTABLE)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_any(attrs, ["weightKg", "haemoglobin", "systolic", "diastolic"])
        systolic, diastolic = attrs.get("systolic"), attrs.get("diastolic")
        if systolic is None and diastolic is None:
            return attrs
        if systolic is None or diastolic is None:
            raise build_field_error("systolic" if systolic is None else "diastolic", "required")
        if diastolic >= systolic:
            raise build_field_error("diastolic", "invalid")
        return attrs


class MealDataSerializer(EntryDataSerializer):
    type = ChoiceField(["meal"])
    meals = build_choices_field(enums.MEALS)


class RationDataSerializer(EntryDataSerializer):
    type = ChoiceField(["takeHomeRation"])
    quantity = NumberField(min_value=0.1, max_value=50)
    unit = ChoiceField(enums.RATION_UNITS)


class ImmunizationDataSerializer(EntryDataSerializer):
    type = ChoiceField(["immunization"])
    doses = build_choices_field(enums.DOSES)
    isDateUnknown = BooleanField(**OMITTABLE)


class IllnessDataSerializer(EntryDataSerializer):
    type = ChoiceField(["illness"])
    symptoms = build_choices_field(enums.SYMPTOMS)


class ReferralDataSerializer(EntryDataSerializer):
    type = ChoiceField(["referral"])
    facility = ChoiceField(enums.REFERRAL_FACILITIES)
    outcome = ChoiceField(enums.REFERRAL_OUTCOMES, **OMITTABLE)


class CheckUpDataSerializer(EntryDataSerializer):
    type = ChoiceField(["checkUp"])


class AttendanceDataSerializer(EntryDataSerializer):
    type = ChoiceField(["attendance"])
    isPresent = BooleanField()


class DevelopmentLevelsSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {area: ChoiceField(enums.DEVELOPMENT_LEVELS, **OMITTABLE) for area in enums.DEVELOPMENTAL_AREAS}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_any(attrs, enums.DEVELOPMENTAL_AREAS)
        return attrs


class AssessmentDataSerializer(EntryDataSerializer):
    type = ChoiceField(["assessment"])
    levels = DevelopmentLevelsSerializer()


# Keyed by (kind, data.type); the two kinds of measurements have no type.
DATA_SERIALIZER_CLASSES: dict[tuple[str, str | None], type[EntryDataSerializer]] = {
    ("growth", None): GrowthDataSerializer,
    ("pregnancyCheck", None): PregnancyCheckDataSerializer,
    ("nutrition", "meal"): MealDataSerializer,
    ("nutrition", "takeHomeRation"): RationDataSerializer,
    ("health", "immunization"): ImmunizationDataSerializer,
    ("health", "illness"): IllnessDataSerializer,
    ("health", "referral"): ReferralDataSerializer,
    ("health", "checkUp"): CheckUpDataSerializer,
    ("education", "attendance"): AttendanceDataSerializer,
    ("education", "assessment"): AssessmentDataSerializer,
}


class EntryDataValidator:
    """Keeps one serializer per shape, since building a serializer's fields costs more than running them."""

    def __init__(self) -> None:
        self.serializers = {shape: serializer_class() for shape, serializer_class in DATA_SERIALIZER_CLASSES.items()}

    def validate_data(self, kind: str, data: dict[str, Any]) -> dict[str, Any]:
        for (shape_kind, shape_type), serializer in self.serializers.items():
            if shape_kind == kind and shape_type in (None, data.get("type")):
                return serializer.run_validation(data)
        raise build_field_error("type", "required" if data.get("type") is None else "invalid")


class EntryDataField(serializers.DictField):
    """Its shape depends on the entry's kind, so EntrySerializer.validate() checks its content."""


class EntryDataFieldSchema(OpenApiSerializerFieldExtension):
    target_class = EntryDataField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        shapes = DATA_SERIALIZER_CLASSES.values()
        return {"anyOf": [auto_schema.resolve_serializer(shape(), direction).ref for shape in shapes]}
