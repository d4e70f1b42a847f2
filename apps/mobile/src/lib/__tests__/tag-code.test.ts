import { extractLinkedCode, parseTagCode } from '../tag-code'

const BASE_URL = 'https://trotback.example'

test.each([
  '7K3MQ-9XW01',
  '7k3mq 9xwol',
  ' 7K3MQ–9XWOI\n',
  '７Ｋ３ＭＱ－９ＸＷ０１',
  'https://trotback.example/t/7K3MQ9XW01',
  'TROTBACK.EXAMPLE/T/7K3MQ-9XW01',
  'https://trotback.example/t/7K3MQ9XW01/?fbclid=abc',
  'Have you seen Mango? https://trotback.example/t/7K3MQ9XW01.',
  'trotback://t/7K3MQ9XW01',
])('%j is read as the code', text => {
  expect(parseTagCode(text, BASE_URL)).toBe('7K3MQ9XW01')
})

test.each(['', '7K3MQ', '7K3MQ9XW012', '7K3MQ9XW0U', 'https://trotback.example/t/7K3MQ'])(
  '%j is malformed',
  text => {
    expect(parseTagCode(text, BASE_URL)).toBeNull()
  }
)

test.each([
  'https://other.example/t/7K3MQ9XW01',
  'https://nottrotback.example/t/7K3MQ9XW01',
  'https://trotback.example/privacy',
  'WIFI:S:Home;T:WPA;P:secret;;',
  '0113496000',
])('%j is not a tag link', text => {
  expect(extractLinkedCode(text, BASE_URL)).toBeNull()
})

test('a local server’s link may name another of its addresses', () => {
  const url = 'http://192.168.1.20:8000/t/7K3MQ9XW01'

  expect(extractLinkedCode(url, 'http://localhost:8000')).toBe('7K3MQ9XW01')
})
