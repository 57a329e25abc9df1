/** A fault in the operator's input, reported as a message without a stack trace. */
export class MapBuildError extends Error {}
