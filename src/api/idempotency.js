export const createIdempotencyHeaders = idempotencyKey => ({
  'Idempotency-Key': idempotencyKey,
});
