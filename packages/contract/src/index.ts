export * from './balance';
export * from './errors';
export * from './parse';
export * from './products';
export * from './purchase';
export * from './scan';
