// The parts of victory-core that Victory's Area imports.
export { Path } from 'victory-core/es/victory-primitives/path';
export * as Helpers from 'victory-core/es/victory-util/helpers';
export * as LineHelpers from 'victory-core/es/victory-util/line-helpers';
export * as UserProps from 'victory-core/es/victory-util/user-props';
