/** An expected failure of a service. Callers branch on `code`. */
class ServiceError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export default ServiceError;
