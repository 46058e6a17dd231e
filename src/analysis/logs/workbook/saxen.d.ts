declare module 'saxen' {
  export type Decode = (text: string) => string;
  export type Attributes = Partial<Record<string, string>>;

  export class Parser {
    on(
      event: 'openTag',
      handle: (name: string, attributes: () => Attributes, decode: Decode) => void,
    ): void;
    on(event: 'closeTag', handle: (name: string) => void): void;
    on(event: 'text', handle: (text: string, decode: Decode) => void): void;
    write(xml: string): void;
  }
}
