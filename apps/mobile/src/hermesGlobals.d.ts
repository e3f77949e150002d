// Hermes implements these globals, and React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
