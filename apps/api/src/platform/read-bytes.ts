import { Refusal } from './errors.ts';

export async function readBytes(stream: AsyncIterable<Buffer>, maxMegabytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxMegabytes * 2 ** 20)
      throw new Refusal('too_large', `The file is larger than ${maxMegabytes} MB.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
