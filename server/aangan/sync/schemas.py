from aangan.api.schemas import RequestSchema, Timestamp


class SyncedWrite(RequestSchema):
    updated_at: Timestamp


class SyncedDeletion(RequestSchema):
    updated_at: Timestamp
