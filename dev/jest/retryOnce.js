// The Firestore emulator occasionally corrupts a gRPC stream (RESOURCE_EXHAUSTED: "Received message
// larger than max"), which stalls a listener under Node. The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
