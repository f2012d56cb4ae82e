// The Firestore emulator occasionally corrupts a gRPC stream (RESOURCE_EXHAUSTED: "Received message
// larger than max"), or times out on a lock that another test holds. Each failure is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
