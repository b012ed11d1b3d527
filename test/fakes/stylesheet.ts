// Jest compiles no CSS.
export {};
