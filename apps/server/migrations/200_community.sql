CREATE TABLE listed_companies (
  id bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  code text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  profile text NOT NULL
);

-- Users whom staff have verified to speak for a company.
CREATE TABLE company_accounts (
  user_id bigint PRIMARY KEY REFERENCES users,
  company_code text COLLATE "C" NOT NULL REFERENCES listed_companies
);
CREATE INDEX company_accounts_company ON company_accounts (company_code);

-- The id is fund-<code> or company-<code>. A fund's board gets its row with its first post.
CREATE TABLE boards (
  id text COLLATE "C" PRIMARY KEY,
  -- Visible threads.
  post_count integer NOT NULL DEFAULT 0 CHECK (post_count >= 0)
);
CREATE INDEX boards_busiest ON boards (post_count, id);

CREATE TABLE posts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  board_id text COLLATE "C" NOT NULL REFERENCES boards,
  author_id bigint NOT NULL REFERENCES users,
  client_id uuid,
  -- Both are null in the post that opens a thread.
  opening_id bigint REFERENCES posts,
  reply_to bigint REFERENCES posts,
  text text NOT NULL,
  -- Reports hide a post, a moderator removes it, and its author deletes it.
  status text NOT NULL DEFAULT 'visible'
    CHECK (status IN ('visible', 'hidden', 'removed', 'deleted')),
  likes integer NOT NULL DEFAULT 0 CHECK (likes >= 0),
  -- Visible replies in the thread that this post opens.
  replies integer NOT NULL DEFAULT 0 CHECK (replies >= 0),
  created_at timestamptz NOT NULL,
  -- Seconds: each doubling of the response is worth three days of age. Null with no response.
  heat bigint GENERATED ALWAYS AS (
    extract(epoch FROM created_at AT TIME ZONE 'UTC')
      + 3 * 86400 * log(2, nullif(likes + 2 * replies, 0))
  ) STORED
);
CREATE INDEX threads_new ON posts (id) WHERE opening_id IS NULL AND status = 'visible';
CREATE INDEX threads_popular ON posts (heat, id) WHERE opening_id IS NULL AND status = 'visible';
CREATE INDEX board_threads_new ON posts (board_id, id)
  WHERE opening_id IS NULL AND status = 'visible';
CREATE INDEX board_threads_popular ON posts (board_id, heat, id)
  WHERE opening_id IS NULL AND status = 'visible';
CREATE INDEX posts_replies ON posts (opening_id, id) WHERE opening_id IS NOT NULL;
CREATE INDEX posts_author ON posts (author_id, id);
CREATE INDEX posts_client ON posts (client_id) WHERE client_id IS NOT NULL;
CREATE INDEX posts_withheld ON posts (status, id) WHERE status <> 'visible';

CREATE TABLE post_likes (
  post_id bigint NOT NULL REFERENCES posts,
  user_id bigint NOT NULL REFERENCES users,
  PRIMARY KEY (post_id, user_id)
);

-- A report outlives its review, so that the same person cannot make it again.
CREATE TABLE post_reports (
  post_id bigint NOT NULL REFERENCES posts,
  user_id bigint NOT NULL REFERENCES users,
  reason text NOT NULL,
  reviewed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX post_reports_waiting ON post_reports (post_id) WHERE NOT reviewed;
