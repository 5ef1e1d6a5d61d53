import {MarkdownIt} from 'react-native-markdown-display';

const ALLOWED_LINK_PATTERN = /^(https?|mailto|tel):/i;

// An image becomes its alternative text, so that a post cannot make the phone
// contact another server. A hard break would split its paragraph into blocks.
const TOKEN_TYPE_REPLACEMENTS = {image: 'text', hardbreak: 'softbreak'};

const replaceInlineTokens = state => {
  for (const token of state.tokens.flatMap(block => block.children ?? [])) {
    if (token.type in TOKEN_TYPE_REPLACEMENTS) {
      token.type = TOKEN_TYPE_REPLACEMENTS[token.type];
      token.children = null;
    }
  }
};

export const isAllowedLink = url => ALLOWED_LINK_PATTERN.test(url);

// Indented code is off, because text pasted from a letter is often indented.
export const markdownParser = MarkdownIt({linkify: true})
  .disable('code')
  .use(parser =>
    parser.core.ruler.push('replace_inline_tokens', replaceInlineTokens),
  );
