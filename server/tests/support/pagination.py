"""Reading every page of a collection."""


def fetch_pages(api, path, **parameters):
    """Return the response for each page of `path`, following `nextCursor`."""
    responses = [api.get(path, query_string=parameters)]
    while cursor := responses[-1].json["nextCursor"]:
        responses.append(api.get(path, query_string=parameters | {"cursor": cursor}))
    return responses


def fetch_all_items(api, path, **parameters):
    return [item for page in fetch_pages(api, path, **parameters) for item in page.json["items"]]
