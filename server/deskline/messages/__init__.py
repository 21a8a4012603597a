"""Chat and SMS threads, their messages, receipts and search."""
