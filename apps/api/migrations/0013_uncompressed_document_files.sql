-- A download reads a file in chunks, and each chunk of a compressed value decompresses all before it.
ALTER TABLE "document_files" ALTER COLUMN "content" SET STORAGE EXTERNAL;
