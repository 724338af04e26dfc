/** A `QueueFile` whose content is its `text` field. */
export function createMemoryQueueFile() {
  const file = {
    text: null,
    readText: async () => file.text,
    writeText: async (text) => void (file.text = text),
    deleteFile: async () => void (file.text = null),
  };
  return file;
}
