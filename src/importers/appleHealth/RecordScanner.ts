import { Parser } from 'htmlparser2';

/** `type` omits its `HK…TypeIdentifier` prefix. */
export type HealthRecord = { type: string; attributes: Record<string, string>; timeZone?: string };

type ScannerOptions = { isTypeSupported: (type: string) => boolean; onRecord: (record: HealthRecord) => void };

const RECORD_START = '<Record';
const DOCUMENT_END = '</HealthData>';
const TYPE_PREFIX_LENGTH = '"HKCategoryTypeIdentifier'.length;

// Nearly all records are quantities such as heart rate, so the one supported quantity has its own marker.
const TYPE_MARKERS = ['"HKCategoryTypeIdentifier', '"HKQuantityTypeIdentifierBasalBodyTemperature'];

// Other elements follow the last record, so text this far after a record's start is not buffered as part of it.
const MAXIMUM_RECORD_LENGTH = 65_536;

/** Parses the first element of `xml`, and ignores its siblings. */
function parseRecord(type: string, xml: string): HealthRecord {
  const record: HealthRecord = { type, attributes: {} };
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (name === 'Record') {
          record.attributes = attributes;
        } else if (attributes.key === 'HKTimeZone') {
          record.timeZone = attributes.value;
        }
      },
      onclosetag(name) {
        if (name === 'Record') {
          parser.pause();
        }
      },
    },
    { xmlMode: true },
  );
  parser.write(xml);
  return record;
}

/**
 * Finds the supported `Record` elements in a stream of text. A substring search is far faster than an XML parser and
 * tolerates the invalid DTD of some exports, so only the matches are parsed.
 */
export class RecordScanner {
  private pendingText = '';
  private hasDocumentEnded = false;

  constructor(private readonly options: ScannerOptions) {}

  writeText(chunk: string): void {
    const text = this.pendingText + chunk;
    const lastRecordIndex = text.lastIndexOf(RECORD_START);
    const mayRecordBeIncomplete = lastRecordIndex !== -1 && text.length - lastRecordIndex <= MAXIMUM_RECORD_LENGTH;
    const pendingIndex = mayRecordBeIncomplete ? lastRecordIndex : Math.max(0, text.length - DOCUMENT_END.length);
    this.hasDocumentEnded ||= text.includes(DOCUMENT_END, lastRecordIndex);
    this.scanText(text.slice(0, pendingIndex));
    this.pendingText = text.slice(pendingIndex);
  }

  finishScan(): 'complete' | 'truncated' {
    this.scanText(this.pendingText);
    return this.hasDocumentEnded ? 'complete' : 'truncated';
  }

  private scanText(text: string): void {
    for (const marker of TYPE_MARKERS) {
      for (let index = text.indexOf(marker); index !== -1; index = text.indexOf(marker, index + marker.length)) {
        this.readRecord(text, index);
      }
    }
  }

  private readRecord(text: string, markerIndex: number): void {
    const type = text.slice(markerIndex + TYPE_PREFIX_LENGTH, text.indexOf('"', markerIndex + 1));
    if (!this.options.isTypeSupported(type)) {
      return;
    }
    const startIndex = text.lastIndexOf('<', markerIndex);
    if (text.startsWith(RECORD_START, startIndex)) {
      const nextRecordIndex = text.indexOf(RECORD_START, markerIndex);
      this.options.onRecord(
        parseRecord(type, text.slice(startIndex, nextRecordIndex === -1 ? undefined : nextRecordIndex)),
      );
    }
  }
}
