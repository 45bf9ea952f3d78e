"""Builds valid records as a device sends them."""

from typing import Any
from uuid import uuid4

Record = dict[str, Any]

TIMESTAMP = "2025-03-04T08:15:30.120Z"
PARENT_ID = "5d0c5b0e-7c53-4f0f-9d5e-0d6f1f6a3b21"

FIELDS_BY_ENTITY: dict[str, Record] = {
    "project": {
        "name": 'Haus 3/4: "Süd"',
        "customerName": "Müller GmbH",
        "street": "Lindenstraße 12",
        "postcode": "01067",
        "city": "Dresden",
        "status": "completed",
        "createdAt": TIMESTAMP,
        "completedAt": TIMESTAMP,
        "heaterReset": True,
        "scaldProtectionRestored": False,
        "hotWaterDrained": None,
    },
    "contact": {
        "projectId": PARENT_ID,
        "name": "Front office",
        "role": "Caretaker",
        "phone": None,
        "email": "office@example.com",
        "sortIndex": 1,
    },
    "location": {
        "projectId": PARENT_ID,
        "parentId": None,
        "kind": "room",
        "name": "101",
        "sortIndex": 0,
    },
    "tap": {
        "projectId": PARENT_ID,
        "locationId": PARENT_ID,
        "label": "Basin left",
        "type": "washbasin",
        "notes": "",
        "sortIndex": 0,
    },
    "photo": {"tapId": PARENT_ID, "remoteKey": "ab" * 32, "takenAt": TIMESTAMP},
    "run": {
        "tapId": PARENT_ID,
        "attemptNo": 1,
        "deviceId": "C4:7F:51:0A:22:9B",
        "startedWaitAt": TIMESTAMP,
        "logStartAt": TIMESTAMP,
        "logEndAt": "2025-03-04T08:18:30.120Z",
        "result": "passed",
        "failReason": None,
        "minC": 70.1,
        "maxC": 72,
        "meanC": 71.13333333333334,
        "checklistDone": True,
        "readingTimesMs": [0, 1003, 1998],
        "readingTempsC": [70.1, 71.3, 72],
        "probeName": "Probe 7",
        "probeFirmware": "1.4.2",
        "probeSerial": "A1029",
        "phoneName": "Site phone",
        "technicianName": "Site technician",
        "isSimulated": False,
        "utcOffsetMinutes": 60,
        "sortTimestamp": "2025-03-04T08:15:31.000Z",
    },
    "skip": {
        "tapId": PARENT_ID,
        "note": "No access",
        "skippedAt": TIMESTAMP,
        "sortTimestamp": TIMESTAMP,
    },
    "report": {
        "projectId": PARENT_ID,
        "createdAt": TIMESTAMP,
        "remoteKey": None,
        "tapCount": 12,
        "passedCount": 11,
        "resultsHash": "9f2c",
        "language": "de",
    },
    "profile": {"displayName": "Site technician", "company": "Example Sanitär", "logoKey": None},
}


def build_record(entity: str, /, **overrides: object) -> Record:
    common_fields = {"entity": entity, "id": str(uuid4()), "updatedAt": TIMESTAMP, "deleted": False}
    return common_fields | FIELDS_BY_ENTITY[entity] | overrides
