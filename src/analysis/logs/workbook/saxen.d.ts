declare module 'saxen' {
  export type Decode = (text: string) => string;
  export type Attributes = Partial<Record<string, string>>;

  interface Events {
    openTag(name: string, attributes: () => Attributes, decode: Decode): void;
    closeTag(name: string): void;
    text(text: string, decode: Decode): void;
  }

  export class Parser {
    on<Name extends keyof Events>(event: Name, handle: Events[Name]): void;
    write(xml: string): void;
  }
}
