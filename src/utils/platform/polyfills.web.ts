// A browser has both a full TextDecoder and crypto.getRandomValues.
export {};
