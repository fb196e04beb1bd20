import { toByteArray } from 'base64-js';

interface FilePart {
  uri: string;
  name: string;
  type: string;
}

/** The browser's or Node's FormData, extended to take React Native's parts with a data URI. */
export class ReactNativeFormData extends FormData {
  override append(fieldName: string, value: string | Blob | FilePart): void {
    if (typeof value === 'string' || !('uri' in value)) return super.append(fieldName, value);
    const bytes = new Uint8Array(toByteArray(value.uri.slice(value.uri.indexOf(',') + 1)));
    super.append(fieldName, new Blob([bytes], { type: value.type }), value.name);
  }
}
