CREATE TABLE news (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The feed's own id, by which it repeats or corrects an item.
  external_id text NOT NULL UNIQUE,
  category text NOT NULL,
  title text NOT NULL,
  source text NOT NULL,
  summary text NOT NULL,
  -- Sanitised HTML.
  body text NOT NULL,
  fund_codes text[] COLLATE "C" NOT NULL,
  -- Never changes, and no row is deleted, so a cursor keeps its place.
  published_at timestamptz NOT NULL,
  withdrawn boolean NOT NULL DEFAULT false,
  search_text text NOT NULL,
  -- Every character, and pair of characters, in search_text. Trigrams would miss most Chinese words.
  search_keys text[] COLLATE "C" NOT NULL
);
CREATE INDEX news_by_time ON news (published_at, id);
CREATE INDEX news_stories ON news (published_at, id) WHERE category <> 'announcement';
CREATE INDEX news_by_category ON news (category, published_at, id);
CREATE INDEX news_search ON news USING gin (search_keys);

-- Each fund's items in the order of its pages. A fund may be imported after its first item.
CREATE TABLE fund_news (
  news_id bigint NOT NULL REFERENCES news,
  fund_code text COLLATE "C" NOT NULL,
  is_announcement boolean NOT NULL,
  news_published_at timestamptz NOT NULL,
  PRIMARY KEY (news_id, fund_code)
);
CREATE INDEX fund_news_pages ON fund_news (fund_code, is_announcement, news_published_at, news_id);
